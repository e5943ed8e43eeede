/** Edits the user in the route's parameters, or invites one. */
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { EditUserForm, NewUserForm } from '../components/users/userForms';

export function AdminUserFormScreen({
  route: { params },
}: StackScreenProps<'AdminUserForm'>) {
  return params ? <EditUserForm initialUser={params.user} /> : <NewUserForm />;
}
