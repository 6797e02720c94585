/** Runs the built page against its own dev process and notebook. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startCannedEngines } from '../../../dev/engines/canned-engines';
import { startRealEngines } from '../../../dev/engines/real-engines';
import {
  installModels,
  startNodeApp,
  stopNodeApp,
} from '../../../dev/node/node-app';
import { SIMULATION_STORAGE_KEY } from '../../../dev/rpc/protocol';
import { seedSampleNote } from '../../../dev/sample-data/sample-notebook';
import {
  convertAudioFile,
  synthesizeTone,
  writeWavFile,
} from '../../../dev/sample-data/synthetic-audio';
import { serveBuiltPage } from '../../../dev/server/built-page';
import type { Locator, Page } from '@playwright/test';

export class AppDriver {
  directory = mkdtempSync(join(tmpdir(), 'sayleaf browser '));
  consoleProblems = [];
  engines;
  server;

  constructor(
    readonly page: Page,
    readonly engineKind,
  ) {
    page.on('pageerror', error => this.consoleProblems.push(error.message));
    page.on('console', message => {
      // The software GPU's own performance hints are not the page's doing.
      if (
        ['error', 'warning'].includes(message.type()) &&
        !message.text().includes('GL Driver Message')
      ) {
        this.consoleProblems.push(message.text());
      }
    });
  }

  async startServers(modelPaths) {
    this.engines = await (this.engineKind === 'canned'
      ? startCannedEngines()
      : startRealEngines(modelPaths));
    this.server = await serveBuiltPage({
      rootDirectory: this.directory,
      engineSets: { [this.engineKind]: this.engines },
    });
  }

  async stopServers() {
    await this.page.goto('about:blank');
    await this.server.closeServer();
    await this.engines.closeEngineSet();
    rmSync(this.directory, { recursive: true, force: true, maxRetries: 3 });
  }

  /** `notes` are listed newest first. */
  async launchApp({
    hasModels = true,
    notes = [],
    simulation = {},
    pageName = 'app.html',
  } = {}) {
    const nodeApp = await startNodeApp({
      rootDirectory: join(this.directory, this.engineKind),
      engines: this.engines,
      onError: error => this.consoleProblems.push(String(error)),
    });
    if (hasModels) {
      await installModels(nodeApp);
    }
    await nodeApp.transcriptionQueue.stopQueue();
    for (const note of [...notes].reverse()) {
      await seedSampleNote(nodeApp, note);
    }
    await stopNodeApp(nodeApp);

    const state = {
      engineKind: this.engineKind,
      hasSilentVoices: true,
      ...simulation,
    };
    await this.page.addInitScript(
      ([key, value]) =>
        location.protocol === 'http:' &&
        localStorage.getItem(key) === null &&
        localStorage.setItem(key, value),
      [SIMULATION_STORAGE_KEY, JSON.stringify({ state, version: 0 })],
    );
    await this.page.goto(`${this.server.url}/${pageName}`);
    await this.page.waitForFunction(
      () => (window.frames[0] ?? window).sayleaf !== undefined,
    );
  }

  async restartApp() {
    await this.page.reload();
  }

  updateSimulation(changes) {
    return this.page.evaluate(
      state => window.sayleaf.simulationStore.setState(state),
      changes,
    );
  }

  findButton(name): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  findText(text): Locator {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first();
  }

  /** Presses the buttons one after another. */
  async pressButtons(...names) {
    for (const name of names) {
      await this.findButton(name).click();
    }
  }

  selectTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  fillField(label, text) {
    return this.page.getByLabel(label, { exact: true }).fill(text);
  }

  /** Returns a file in which the engines in use hear `lines`. */
  createSpeechFile(lines, { fileName = 'speech.wav', durationSec = 2 } = {}) {
    const sourcePath = join(this.directory, 'source.wav');
    if (this.engineKind === 'canned') {
      this.engines.transcriber.lines = lines;
      writeWavFile(sourcePath, synthesizeTone(durationSec));
    } else {
      execFileSync(
        'espeak-ng',
        ['-v', 'en-us', '-s', '140', '-w', sourcePath, '--stdin'],
        { input: lines.join(' ') },
      );
    }
    return convertAudioFile(sourcePath, join(this.directory, fileName), [
      '-af',
      `apad=whole_dur=${durationSec}`,
    ]);
  }

  /** Resolves to the file's duration in seconds. */
  setMicrophoneFile(path) {
    return this.page.evaluate(
      async base64 => {
        const bytes = Uint8Array.from(atob(base64), character =>
          character.charCodeAt(0),
        );
        window.sayleaf.device.microphone.inputFile = new Blob([bytes]);
        return (
          await new OfflineAudioContext(1, 1, 16_000).decodeAudioData(
            bytes.buffer,
          )
        ).duration;
      },
      readFileSync(path, 'base64'),
    );
  }

  async waitForRecordedSeconds(seconds) {
    await this.page.waitForFunction(
      minimum => {
        const parts =
          document.querySelector('[role=timer]')?.textContent.split(':') ?? [];
        return (
          parts.reduce((total, part) => total * 60 + Number(part), 0) >= minimum
        );
      },
      seconds,
      { timeout: (seconds + 30) * 1000 },
    );
  }

  /** Records from Home and ends on the new note. */
  async recordSpeech(lines, options = {}) {
    const durationSec = await this.setMicrophoneFile(
      this.createSpeechFile(lines, options),
    );
    await this.pressButtons('Record');
    await this.waitForRecordedSeconds(Math.ceil(durationSec));
    await this.pressButtons('Stop');
  }

  async chooseFiles(buttonName, ...paths) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButtons(buttonName);
    await (await chooser).setFiles(paths);
  }

  async askQuestion(question) {
    await this.fillField('Ask a question', question);
    await this.pressButtons('Send');
  }

  /** Resolves to the path of the file that `action` hands to the system. */
  async captureDownload(action) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      action(),
    ]);
    const path = join(this.directory, download.suggestedFilename());
    await download.saveAs(path);
    return path;
  }

  getDataPath(name) {
    return join(this.directory, this.engineKind, 'sayleaf-data', name);
  }

  listAudioFiles() {
    return readdirSync(this.getDataPath('audio'));
  }
}
