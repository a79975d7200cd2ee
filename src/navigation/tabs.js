import Bookmark from 'lucide-react-native/icons/bookmark';
import Headphones from 'lucide-react-native/icons/headphones';
import Languages from 'lucide-react-native/icons/languages';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Platform } from 'react-native';
import { MODES } from '../constants/modes';

// iOS has no trait for `tab`, and VoiceOver would read it as plain text.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const TAB_NAME_BY_MODE = {
  interpreter: 'Interpreter',
  conversation: 'Conversation',
  translate: 'Translate',
};

/** Returns the mode that the tab `tabName` shows, or undefined for Saved and Settings. */
export function getModeOfTab(tabName) {
  return MODES.find(mode => TAB_NAME_BY_MODE[mode] === tabName);
}

export const ICON_BY_MODE = {
  interpreter: Headphones,
  conversation: MessagesSquare,
  translate: Languages,
};

export const TAB_BY_NAME = {
  Interpreter: {
    icon: ICON_BY_MODE.interpreter,
    labelKey: 'modes.interpreter',
  },
  Conversation: {
    icon: ICON_BY_MODE.conversation,
    labelKey: 'modes.conversation',
  },
  Translate: { icon: ICON_BY_MODE.translate, labelKey: 'modes.translate' },
  Saved: { icon: Bookmark, labelKey: 'tabs.saved' },
  Settings: { icon: SlidersHorizontal, labelKey: 'tabs.settings' },
};
