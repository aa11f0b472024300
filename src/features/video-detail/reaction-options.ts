import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Heart from 'lucide-react-native/icons/heart';
import Laugh from 'lucide-react-native/icons/laugh';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

import type { Reaction } from '@domain/videos';

export const REACTION_OPTIONS: Record<Reaction, { label: string; icon: LucideIcon }> = {
  like: { label: 'Like', icon: ThumbsUp },
  love: { label: 'Love', icon: Heart },
  celebrate: { label: 'Celebrate', icon: PartyPopper },
  laugh: { label: 'Laugh', icon: Laugh },
  done: { label: 'Done', icon: CircleCheck },
};
