import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

type StyleMap = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook for the current theme's styles. buildStyles runs once per theme. */
export function createStyles<Styles extends StyleMap>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? buildStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
