import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';

import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { IconButton } from '@/components/icon-button';

import type { HeaderVariant } from './video-detail-header';

interface MenuButtonProps {
  title: string;
  actions: SheetAction[];
  variant: HeaderVariant;
}

export function MenuButton({ variant, ...sheetProps }: MenuButtonProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More options"
        variant={variant}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet {...sheetProps} visible={isVisible} onClose={() => setIsVisible(false)} />
    </>
  );
}
