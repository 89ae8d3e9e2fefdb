import { about } from './about';
import { achievements } from './achievements';
import { catalog } from './catalog';
import { common } from './common';
import { conditions } from './conditions';
import { encyclopedia } from './encyclopedia';
import { explore } from './explore';
import { favorites } from './favorites';
import { importExport } from './import-export';
import { logEditor } from './log-editor';
import { logbook } from './logbook';
import { media } from './media';
import { mySpots } from './my-spots';
import { profile } from './profile';
import { recommendations } from './recommendations';
import { reviews } from './reviews';
import { settings } from './settings';
import { signIn } from './sign-in';
import { spotDetail } from './spot-detail';
import { stats } from './stats';
import { sync } from './sync';

export const en = {
  about,
  achievements,
  catalog,
  common,
  conditions,
  encyclopedia,
  explore,
  favorites,
  importExport,
  logEditor,
  logbook,
  media,
  mySpots,
  profile,
  recommendations,
  reviews,
  settings,
  signIn,
  spotDetail,
  stats,
  sync,
};
