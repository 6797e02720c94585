/** Walks through every screen and state, calling `visitState` at each. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import {
  PLANNING_NOTE,
  SAMPLE_NOTES,
} from '../../../dev/sample-data/sample-notebook';

const LONG_TITLE =
  'Quarterly planning with purchasing, logistics and the Donaudampfschifffahrtsgesellschaft steering group';

async function tourModelSetup(app, visitState) {
  await app.launchApp({
    hasModels: false,
    simulation: { networkType: 'cellular' },
  });
  await visitState('setup-cellular', /Connect to Wi-Fi/);
  await app.updateSimulation({ networkType: 'wifi' });
  app.engines.modelServer.selectFault = ({ firstByte }) =>
    firstByte > 70_000 ? 'stall' : null;
  await app.pressButtons('Download');
  await visitState('setup-downloading', /Downloading the language model/);
  app.engines.modelServer.selectFault = () => 503;
  await app.restartApp();
  await visitState('setup-failed', /error 503/);
  await app.pressButtons('Record now, download later');
  await visitState('home-empty', /No notes yet/);
  await app.pressButtons('Ask');
  await visitState(
    'ask-empty-notebook',
    'Record a note first to ask questions.',
  );
}

async function tourHome(app, visitState) {
  const failedNote = {
    title: LONG_TITLE,
    lines: [],
    ageInDays: 1,
    status: 'failed',
    errorMessage: 'Transcription stopped. Your audio is safe.',
  };
  await app.launchApp({ notes: [...SAMPLE_NOTES, failedNote] });
  await visitState('home', 'Yesterday');
  await app.findButton(/Balcony/).click({ delay: 1500 });
  await visitState('home-selection', '1 selected');
  await app.pressButtons('Delete');
  await visitState('home-undo', 'Note deleted');
  await app.fillField('Search notes', 'the launch');
  await visitState('search', 'launch');
  await app.fillField('Search notes', 'zebra');
  await visitState('search-empty', 'No matching notes');
  await app.pressButtons('Clear search');
  writeFileSync(join(app.directory, 'letter.wav'), 'Not audio');
  await app.chooseFiles('Import audio', join(app.directory, 'letter.wav'));
  await visitState('home-import-failed', /This file can't be read/);
  await app.pressButtons('Menu');
  await visitState('menu', 'Dictionary');
  await app.pressButtons('Queue');
  await visitState('queue', 'Failed');
  await app.pressButtons(/Quarterly planning/);
  await visitState('note-failed', 'Retry');
}

async function tourRecorder(app, visitState) {
  await app.launchApp({
    simulation: { isMicrophoneAllowed: false, freeMegabytes: 150 },
  });
  await app.setMicrophoneFile(
    app.createSpeechFile(PLANNING_NOTE.lines, { durationSec: 120 }),
  );
  await app.pressButtons('Record');
  await visitState('recorder-denied', 'Open settings');
  await app.updateSimulation({ isMicrophoneAllowed: true });
  await visitState('recorder-idle', 'Start');
  await app.pressButtons('Start');
  await visitState('recorder-low-storage', 'Record anyway');
  await app.pressButtons('Record anyway');
  await app.waitForRecordedSeconds(7);
  await visitState('recorder', /photographer/);
  await app.updateSimulation({ isInCall: true });
  await visitState('recorder-interrupted', /A call or another app/);
  await app.pressButtons('Discard');
  await visitState('recorder-discard', 'Discard this recording?');
  await app.pressButtons('Cancel', 'Back');
  await visitState('home-recording', 'Voice note');
  app.engines.transcriber.windowDelayMs = 600_000;
  await app.pressButtons(/^Paused/, 'Stop');
  await visitState('note-transcribing', 'Transcribing…');
}

async function tourNote(app, visitState) {
  await app.launchApp({
    notes: [
      PLANNING_NOTE,
      SAMPLE_NOTES[4],
      { title: 'Pocket recording', lines: [], ageInDays: 50 },
    ],
  });
  await app.pressButtons(
    /Spring launch/,
    'Forward 10 seconds',
    'Mark',
    'Dismiss',
    'Forward 10 seconds',
  );
  await visitState('note', 'Edit');
  await app.selectTab('Key points');
  await visitState('output-empty', 'Generate');
  app.engines.generator.wordDelayMs = 1000;
  await app.pressButtons('Generate');
  await visitState('output-streaming', 'Writing…');
  app.engines.generator.wordDelayMs = 0;
  await visitState('output-key-points', 'Regenerate');
  for (const [tab, stateName] of [
    ['Action items', 'output-action-items'],
    ['Short summary', 'output-summary'],
    ['Polished', 'output-polished'],
  ]) {
    await app.selectTab(tab);
    await app.pressButtons('Generate');
    await visitState(stateName, 'Regenerate');
  }
  await app.selectTab('Transcript');
  await app.pressButtons('Edit', /We decided/);
  await visitState('note-edit', 'Correct this line');
  await app.fillField('Text', 'We decided to move the launch.');
  await app.pressButtons('Save');
  await app.selectTab('Short summary');
  await visitState('output-outdated', /The note has changed/);
  app.engines.generator.createResponse = () =>
    Promise.reject(new Error('Out of memory'));
  await app.selectTab('Long summary');
  await app.pressButtons('Generate');
  await visitState('output-failed', /Out of memory/);
  await app.pressButtons('Note options');
  await visitState('note-menu', 'Share as text');
  await app.pressButtons('Transcribe again');
  await visitState('language-menu', 'Deutsch');
  await app.pressButtons('Cancel', 'Back', /ملاحظات/);
  await visitState('note-right-to-left', 'Edit');
  await app.pressButtons('Back', /Pocket recording/);
  await visitState('note-no-speech', /heard no words/);
}

async function tourAsk(app, visitState) {
  await app.launchApp({ notes: SAMPLE_NOTES });
  await app.pressButtons('Ask');
  await visitState('ask-empty', 'Ask your notes');
  await app.askQuestion('When is the budget review?');
  await expect(app.findButton(/^1 · .*Spring/)).toBeVisible();
  await app.askQuestion('What does the new chain cost?');
  await visitState('ask', /^1 · .*bike shop/);
  await app.pressButtons('Ask by voice');
  await visitState('ask-listening', 'Listening…');
  await app.pressButtons('Cancel');
  app.engines.generator.wordDelayMs = 5000;
  await app.askQuestion('When is the launch?');
  await visitState('ask-answering', 'Reading your notes…');
  await app.pressButtons('Conversations');
  await visitState('ask-conversations', 'New conversation');
}

async function tourSettings(app, visitState) {
  await app.launchApp({ notes: SAMPLE_NOTES });
  await app.pressButtons('Menu', 'Dictionary');
  await visitState('dictionary-empty', 'No terms yet');
  await app.pressButtons('Add term', 'Save');
  await visitState('dictionary-form', 'Enter a name or term.');
  await app.fillField('Name or term', 'Siobhán');
  await app.fillField('Sounds like (optional)', 'shiv on');
  await app.pressButtons('Save');
  await visitState('dictionary', 'Sounds like “shiv on”');
  await app.pressButtons('Back', 'Menu', 'Your prompts', 'Add prompt');
  await visitState('prompt-form', 'Instruction');
  await app.pressButtons('Cancel', 'Back', 'Menu', 'About');
  await visitState('about', /^Version/);
  await app.pressButtons('Back', 'Menu', 'Settings');
  await visitState('settings', 'Auto-title');
  await app.pressButtons('Read aloud');
  await visitState('settings-read-aloud', 'Speech rate');
  await app.pressButtons('Appearance');
  await visitState('settings-appearance', 'Theme');
  await app.pressButtons('Models');
  await visitState('settings-models', 'Re-download');
  await app.pressButtons('Backup', /^Back up/);
  await visitState('settings-backup', 'Repeat passphrase');
  await app.pressButtons('Cancel', 'Storage');
  await visitState('settings-storage', /^Storage used/);
  await app.pressButtons(/^Free up space/);
  await visitState('storage', 'Remove audio, keep text');
}

export const SCREEN_TOURS = {
  'model setup': tourModelSetup,
  home: tourHome,
  recorder: tourRecorder,
  note: tourNote,
  ask: tourAsk,
  settings: tourSettings,
};
