import { useState, type ReactNode } from 'react';
import type { Tone } from '../../theme';
import { ListItem } from '../lists/ListItem';
import { Badge } from '../primitives/Badge';
import type { LabeledAction } from '../primitives/Button';
import { IconCircle } from '../primitives/Circles';
import type { IconName } from '../primitives/Icon';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { SheetRows } from './SheetBody';

export interface SheetAction extends LabeledAction {
  icon: IconName;
  tone?: Tone;
  description?: string;
  /** The text of a badge, such as "Current". */
  badge?: string;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabledReason?: string;
}

interface ActionSheetProps extends Pick<BottomSheetProps, 'isVisible' | 'title' | 'subtitle' | 'onClose'> {
  actions: SheetAction[];
}

/**
 * A menu in a bottom sheet. A choice dismisses the sheet, then calls `onClose` and the action,
 * which can therefore present a picker, an alert or another sheet.
 */
export function ActionSheet({ isVisible, actions, onClose, ...sheetProps }: ActionSheetProps): ReactNode {
  const [chosenAction, setChosenAction] = useState<SheetAction | null>(null);

  const runChosenAction = (): void => {
    if (chosenAction) {
      setChosenAction(null);
      onClose();
      chosenAction.onPress();
    }
  };

  return (
    <BottomSheet
      {...sheetProps}
      isVisible={isVisible && !chosenAction}
      onClose={onClose}
      onDismiss={runChosenAction}
    >
      <SheetRows>
        {actions.map((action) => (
          <ListItem
            key={action.label}
            title={action.label}
            titleTone={action.isDestructive ? 'negative' : 'default'}
            subtitle={action.description}
            leading={
              <IconCircle
                size="small"
                icon={action.icon}
                tone={action.isDestructive ? 'negative' : action.tone}
              />
            }
            trailing={action.badge && <Badge tone="brand" label={action.badge} />}
            hasChevron={action.hasChevron}
            disabledReason={action.disabledReason}
            onPress={() => setChosenAction(action)}
          />
        ))}
      </SheetRows>
    </BottomSheet>
  );
}
