import { ask } from './ask';
import { backup } from './backup';
import { chat } from './chat';
import { common } from './common';
import { dictionary } from './dictionary';
import { home } from './home';
import { lists } from './lists';
import { models } from './models';
import { note } from './note';
import { outputs } from './outputs';
import { recorder } from './recorder';
import { settings } from './settings';

export const en = {
  ...ask,
  ...backup,
  ...chat,
  ...common,
  ...dictionary,
  ...home,
  ...lists,
  ...models,
  ...note,
  ...outputs,
  ...recorder,
  ...settings,
};
