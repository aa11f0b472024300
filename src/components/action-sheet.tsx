import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { ListRow } from './list-row';
import { ListSection } from './list-section';

export interface SheetAction {
  label: string;
  /** Runs after the sheet is gone, so it may open another sheet or a native picker. */
  onPress(): void;
  icon?: LucideIcon;
  subtitle?: string;
  destructive?: boolean;
  disabledReason?: string;
  /** Makes the action one option of a single choice. */
  checked?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  onClose(): void;
  title?: string;
  message?: string;
  actions: SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const selectedCallback = useRef<(() => void) | null>(null);

  function runSelectedCallback(): void {
    const callback = selectedCallback.current;
    selectedCallback.current = null;
    callback?.();
  }

  return (
    <BottomSheet {...sheetProps} onDismissed={runSelectedCallback}>
      <ListSection>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            {...rowProps}
            key={label}
            title={label}
            role={rowProps.checked === undefined ? 'button' : 'radio'}
            onPress={() => {
              selectedCallback.current = onPress;
              sheetProps.onClose();
            }}
          />
        ))}
      </ListSection>
      <Button label="Cancel" variant="secondary" onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
