import type { SystemInfo } from '../device/system';

export type PhonePlatform = SystemInfo['platform'];
