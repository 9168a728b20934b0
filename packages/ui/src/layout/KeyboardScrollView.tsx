import { createContext, use, type ReactNode, type Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** The height of the footer that is pinned between the content and the keyboard. */
export const FooterHeightContext = createContext(0);

/** Space below the caret for the rest of the input and its error message. */
const CARET_OFFSET = 56;

type KeyboardScrollViewProps = KeyboardAwareScrollViewProps & {
  ref?: Ref<KeyboardAwareScrollViewRef>;
};

export function KeyboardScrollView(props: KeyboardScrollViewProps): ReactNode {
  const footerHeight = use(FooterHeightContext);

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_OFFSET}
      keyboardShouldPersistTaps="handled"
      // Lets a hardware keyboard scroll content that has no control.
      tabIndex={0}
      {...props}
    />
  );
}
