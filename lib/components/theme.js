import {Platform, useWindowDimensions} from 'react-native';
import {MD3DarkTheme, MD3LightTheme, useTheme} from 'react-native-paper';

export const CORNER_RADIUS = 3;
export const TOUCH_TARGET_SIZE = 44;
export const FLOATING_SHADOW = '0px 2px 4px rgba(0, 0, 0, 0.25)';
export const MONOSPACE_FONT = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});

const TABLET_MIN_WIDTH = 700;

const LIGHT_PALETTE = {
  workspace: '#ecf0f1',
  bar: '#f6f8f8',
  panel: '#ffffff',
  divider: '#dddddd',
  text: '#222222',
  secondaryText: '#555555',
  primary: '#247ba0',
  onPrimary: '#ffffff',
  primaryText: '#1b6080',
  selected: '#dbe9ef',
  error: '#c2103f',
};

const DARK_PALETTE = {
  workspace: '#15191b',
  bar: '#2b3235',
  panel: '#22282b',
  divider: '#414a4e',
  text: '#f0f3f4',
  secondaryText: '#b3bcc0',
  primary: '#5fb4d9',
  onPrimary: '#08222e',
  primaryText: '#8fd0ec',
  selected: '#24424f',
  error: '#ff8fa9',
};

function createTheme(baseTheme, palette) {
  return {
    ...baseTheme,
    // Paper multiplies this by up to 7 for dialogs.
    roundness: CORNER_RADIUS / 4,
    colors: {
      ...baseTheme.colors,
      ...palette,
      primaryContainer: palette.selected,
      onPrimaryContainer: palette.primaryText,
      secondary: palette.primary,
      secondaryContainer: palette.selected,
      onSecondaryContainer: palette.primaryText,
      background: palette.workspace,
      onBackground: palette.text,
      surface: palette.panel,
      onSurface: palette.text,
      surfaceVariant: palette.divider,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.secondaryText,
      outlineVariant: palette.divider,
      inverseSurface: palette.text,
      inverseOnSurface: palette.panel,
      inversePrimary: palette.selected,
      backdrop: 'rgba(0, 0, 0, 0.45)',
      elevation: {
        level0: 'transparent',
        level1: palette.panel,
        level2: palette.panel,
        level3: palette.panel,
        level4: palette.panel,
        level5: palette.panel,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);

export function useColors() {
  return useTheme().colors;
}

export function useIsTablet() {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}
