import { ask } from './ask';
import { backup } from './backup';
import { common } from './common';
import { dictionary } from './dictionary';
import { home } from './home';
import { models } from './models';
import { note } from './note';
import { outputs } from './outputs';
import { recorder } from './recorder';
import { settings } from './settings';

export const de = {
  ...ask,
  ...backup,
  ...common,
  ...dictionary,
  ...home,
  ...models,
  ...note,
  ...outputs,
  ...recorder,
  ...settings,
};
