import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

const styleCaches = { light: new WeakMap<object, unknown>(), dark: new WeakMap<object, unknown>() };

/** Calls `createStyles` once per theme. Declare it at module level, since its identity is the cache key. */
export function useThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  const styleCache = styleCaches[theme.colorScheme];
  if (!styleCache.has(createStyles)) {
    styleCache.set(createStyles, createStyles(theme));
  }
  return styleCache.get(createStyles) as Styles;
}
