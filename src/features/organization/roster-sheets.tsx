import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';

import type { Member } from '@domain/documents';

import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useSnackbar } from '@/hooks/use-snackbar';
import { getErrorMessage } from '@/utils/error-message';

import { getRosterName } from './roster-row';
import { useRosterAction, type RosterAction } from './use-roster-action';

interface ActionText {
  label: string;
  icon: LucideIcon;
  consequence: string;
  formatQuestion(name: string): string;
  formatResult(name: string): string;
}

const ACTION_TEXTS: Record<RosterAction, ActionText> = {
  promote: {
    label: 'Make admin',
    icon: ShieldCheck,
    consequence: 'Admins can create codes and deactivate members. This can’t be undone.',
    formatQuestion: (name) => `Make ${name} an admin?`,
    formatResult: (name) => `${name} is now an admin`,
  },
  deactivate: {
    label: 'Deactivate',
    icon: UserRoundX,
    consequence:
      'They lose access to Briefcast, their open invites are revoked and their share links stop working. You can reactivate them later.',
    formatQuestion: (name) => `Deactivate ${name}?`,
    formatResult: (name) => `Deactivated ${name}`,
  },
  reactivate: {
    label: 'Reactivate',
    icon: UserRoundCheck,
    consequence: 'They can use Briefcast again, and their share links work again.',
    formatQuestion: (name) => `Reactivate ${name}?`,
    formatResult: (name) => `Reactivated ${name}`,
  },
};

function getAvailableActions({ status, role }: Member): RosterAction[] {
  if (status === 'deactivated') {
    return ['reactivate'];
  }
  return role === 'admin' ? ['deactivate'] : ['promote', 'deactivate'];
}

export interface RosterSelection {
  member: Member;
  /** Null shows the menu; an action shows its confirmation. */
  action: RosterAction | null;
}

interface RosterSheetsProps {
  selection: RosterSelection | null;
  onChangeSelection(selection: RosterSelection | null): void;
}

export function RosterSheets({ selection, onChangeSelection }: RosterSheetsProps): ReactNode {
  const router = useRouter();
  const offlineReason = useOfflineReason();
  const { showSnackbar } = useSnackbar();
  const name = selection ? getRosterName(selection.member) : '';
  const actionText = selection?.action ? ACTION_TEXTS[selection.action] : null;
  const { mutate, isPending, error, reset } = useRosterAction({
    onSuccess: (_result, { action }) => {
      onChangeSelection(null);
      showSnackbar(ACTION_TEXTS[action].formatResult(name));
    },
  });

  function closeSheet(): void {
    reset();
    onChangeSelection(null);
  }

  function getMenuActions(member: Member): SheetAction[] {
    const changes = getAvailableActions(member).map((action) => ({
      label: ACTION_TEXTS[action].label,
      icon: ACTION_TEXTS[action].icon,
      destructive: action === 'deactivate',
      disabledReason: offlineReason,
      onPress: () => onChangeSelection({ member, action }),
    }));
    const viewProfile = {
      label: 'View profile',
      icon: UserRound,
      onPress: () => router.push(`/members/${member.id}`),
    };
    const hasProfile = member.status === 'active' && member.display_name !== '';
    return hasProfile ? [viewProfile, ...changes] : changes;
  }

  return (
    <>
      <ActionSheet
        visible={selection?.action === null}
        onClose={closeSheet}
        title={name}
        actions={selection ? getMenuActions(selection.member) : []}
      />
      <ConfirmationSheet
        visible={actionText !== null}
        onClose={closeSheet}
        title={actionText?.formatQuestion(name) ?? ''}
        message={actionText?.consequence}
        confirmLabel={actionText?.label ?? ''}
        pending={isPending}
        error={error && getErrorMessage(error)}
        onConfirm={() =>
          selection?.action && mutate({ action: selection.action, memberId: selection.member.id })
        }
      />
    </>
  );
}
