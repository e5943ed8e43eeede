/** Edits the kiosk in the route's parameters, or adds one. */
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { EditKioskForm, NewKioskForm } from '../components/kiosks/kioskForms';

export function AdminKioskFormScreen({
  route: { params },
}: StackScreenProps<'AdminKioskForm'>) {
  return params ? (
    <EditKioskForm initialKiosk={params.kiosk} />
  ) : (
    <NewKioskForm />
  );
}
