import { z } from 'zod';
import { AUTO_LANGUAGE, findLanguage } from './languages';

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 2;

export const settingsSchema = z.object({
  language: z
    .string()
    .refine(code => code === AUTO_LANGUAGE || findLanguage(code) !== undefined),
  autoTitle: z.boolean(),
  voiceId: z.string().nullable(),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE),
  liveTranscription: z.boolean(),
  recordingMode: z.enum(['quick', 'meeting']),
  theme: z.enum(['system', 'light', 'dark']),
  interfaceLanguage: z.enum(['system', 'en', 'de']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: AUTO_LANGUAGE,
  autoTitle: true,
  voiceId: null,
  speechRate: 1,
  liveTranscription: true,
  recordingMode: 'quick',
  theme: 'system',
  interfaceLanguage: 'system',
};
