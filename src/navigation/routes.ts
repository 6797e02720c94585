import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { OutputKind } from '../outputs/types';
import type { StartResult } from '../recording/types';

export type RouteParams = {
  Home: undefined;
  ModelSetup: undefined;
  Recorder: { startResult: StartResult } | undefined;
  Note: { noteId: string; segmentIndex?: number; outputKind?: OutputKind };
  Ask: undefined;
  Dictionary: undefined;
  Prompts: undefined;
  Queue: undefined;
  /** In the route, so that it survives the remount after a language change. */
  Settings: { openSection: string | null } | undefined;
  Storage: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
