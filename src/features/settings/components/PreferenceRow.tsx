import type { NotifyPrefs } from '../../../shared/api/types';
import { SwitchRow } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { usePreferenceViewModel } from '../viewmodels/usePreferenceViewModel';

type Props = { name: keyof NotifyPrefs };

/** The switch for one kind of notification. */
export function PreferenceRow({ name }: Props) {
  const { isEnabled, setIsEnabled, isOffline } = usePreferenceViewModel(name);
  return (
    <SwitchRow
      title={t(`settings.preferences.${name}.title`)}
      subtitle={t(`settings.preferences.${name}.description`)}
      value={isEnabled}
      onValueChange={setIsEnabled}
      isDisabled={isOffline}
    />
  );
}
