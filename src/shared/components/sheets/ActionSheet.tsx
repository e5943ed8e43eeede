/** A sheet that lists actions, and closes before it runs the chosen one. */
import { IconTile } from '../indicators/IconTile';
import { ListRow } from '../lists/ListRow';
import { RowGroup } from '../lists/RowGroup';
import type { IconName } from '../primitives/Icon';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { waitForSheetDismissal } from './useSheetPresentation';

export type SheetAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type Props = SheetProps & {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  disabledReason?: string | null;
};

export function ActionSheet({ actions, ...sheetProps }: Props) {
  // An action may present native UI, such as the camera or the share sheet.
  async function runAction(action: SheetAction): Promise<void> {
    sheetProps.onClose();
    await waitForSheetDismissal();
    action.onPress();
  }

  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {actions.map(action => {
          const tone = action.isDestructive ? 'danger' : 'info';
          return (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              titleColor={action.isDestructive ? 'danger' : 'text'}
              isDisabled={action.isDisabled}
              leading={
                <IconTile
                  size="small"
                  icon={action.icon}
                  tone={action.isDisabled ? 'neutral' : tone}
                />
              }
              onPress={() => void runAction(action)}
            />
          );
        })}
      </RowGroup>
    </BottomSheet>
  );
}
