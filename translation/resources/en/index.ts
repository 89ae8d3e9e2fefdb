import { about } from './about';
import { catalog } from './catalog';
import { common } from './common';
import { conditions } from './conditions';
import { explore } from './explore';
import { recommendations } from './recommendations';
import { settings } from './settings';
import { spotDetail } from './spot-detail';

export const en = {
  about,
  catalog,
  common,
  conditions,
  explore,
  recommendations,
  settings,
  spotDetail,
};
