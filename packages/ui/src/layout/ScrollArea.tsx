import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type HostInstance,
  type ViewProps,
  type ViewInstance,
} from 'react-native';
import {
  KeyboardEvents,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import type { AsyncHandler } from '../controls/useAsyncHandler';
import { KeyboardScrollView } from './KeyboardScrollView';
import { useRefreshControl } from './useRefreshControl';

/** Scrolls the nearest ScrollArea to one of its descendants. */
export const ScrollToViewContext = createContext<
  ((view: HostInstance) => void) | null
>(null);

/** Space above the target view, so that an input's label stays visible. */
const SCROLL_MARGIN = 72;

interface ScrollAreaProps {
  onRefresh?: AsyncHandler;
  /** Set to false when an ancestor already resizes for the keyboard. */
  avoidKeyboard?: boolean;
  contentStyle?: ViewProps['style'];
  children: ReactNode;
}

export function ScrollArea({
  onRefresh,
  avoidKeyboard = true,
  contentStyle,
  children,
}: ScrollAreaProps): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const refreshControl = useRefreshControl(onRefresh);

  const scrollToView = useCallback((view: HostInstance) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({
        y: Math.max(0, top - SCROLL_MARGIN),
        animated: false,
      });
    });
  }, []);

  useEffect(() => {
    if (avoidKeyboard) return undefined;
    // The ancestor's resize can leave the focused input outside the viewport.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) scrollToView(input);
    });
    return () => subscription.remove();
  }, [avoidKeyboard, scrollToView]);

  return (
    <KeyboardScrollView
      ref={scrollRef}
      enabled={avoidKeyboard}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, contentStyle]}
      >
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
