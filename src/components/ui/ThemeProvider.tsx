import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '@/constants/theme';

/** Follows the system theme with one subscription, instead of one for every themed element. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}
