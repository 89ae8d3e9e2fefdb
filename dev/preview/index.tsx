import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createNavigationState } from '../navigation-state';
import { TextDateTimePicker } from '../stand-ins/TextDateTimePicker';
import { createBrowserServices } from './browser-services';
import { PreviewMapView } from './PreviewMapView';
import { PreviewVideoPlayer, PreviewVideoPoster } from './PreviewVideo';

const parameters = new URLSearchParams(window.location.search);
const route = parameters.get('route');
const deviceServices = createBrowserServices(parameters);

document.fonts.add(
  new FontFace('MaterialDesignIcons', `url("${iconFontUrl}")`),
);
// The browser selects the Korean, Japanese or Chinese form of a glyph by this attribute.
document.documentElement.lang = deviceServices.locale.language;

createRoot(document.getElementById('root')!).render(
  <App
    deviceServices={deviceServices}
    nativeComponents={{
      MapView: PreviewMapView,
      DateTimePicker: TextDateTimePicker,
      VideoPlayer: PreviewVideoPlayer,
      VideoPoster: PreviewVideoPoster,
    }}
    initialNavigationState={
      route ? createNavigationState(JSON.parse(route)) : undefined
    }
  />,
);
