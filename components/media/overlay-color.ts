import { darkTheme } from '../../stylesheets/theme';

/** Behind white controls on a photo, in both themes. The suffix is an opacity of 70%. */
export const OVERLAY_COLOR = `${darkTheme.colors.background}B3`;
