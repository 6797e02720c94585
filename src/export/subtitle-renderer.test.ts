import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { renderSrt, renderVtt } from './subtitle-renderer';

const TTML_CUE_PATTERN =
  /begin="([^"]+)"\s+end="([^"]+)"><span[^>]*>(.*?)<\/span><\/p>/gs;
const TTML_ESCAPES = { '<br/>': '\n', '&lt;': '<', '&gt;': '>', '&amp;': '&' };

function parseTime(time) {
  return Date.parse(`1970-01-01T${time}Z`);
}

/** Converts to TTML, which holds the text that a player would display. */
function decodeWithFfmpeg(input, format) {
  const ttml = execFileSync(
    'ffmpeg',
    ['-v', 'error', '-f', format, '-i', '-', '-f', 'ttml', '-'],
    { input, encoding: 'utf8' },
  );
  return [...ttml.matchAll(TTML_CUE_PATTERN)].map(([, start, end, text]) => ({
    startMs: parseTime(start),
    endMs: parseTime(end),
    text: text
      .replace(/<br\/>|&\w+;/g, escape => TTML_ESCAPES[escape])
      .replaceAll('\u2060', ''),
  }));
}

/** The first cue spans the one-hour mark. */
function buildSegments(texts) {
  return texts.map((text, index) => ({
    startMs: 3_599_007 + index * 2003,
    endMs: 3_600_999 + index * 2003,
    text,
  }));
}

describe.each([
  ['srt', renderSrt],
  ['webvtt', renderVtt],
])('%s', (format, renderSubtitles) => {
  function readBackTexts(texts) {
    return decodeWithFfmpeg(
      renderSubtitles({ segments: buildSegments(texts) }),
      format,
    );
  }

  test('ffmpeg reads back the same times and text', () => {
    const texts = [
      'a --> b',
      '<b>not bold</b> and <b>',
      '00:00:01,000 --> 00:00:02,000',
      '42',
      'NOTE R&D &amp; 1 < 2 > 0',
      '预算 🎙️ Réunion',
    ];
    expect(readBackTexts(texts)).toEqual(buildSegments(texts));
  });

  test('a blank line does not end the cue', () => {
    expect(readBackTexts(['one\n\n \r\ntwo', 'three'])).toEqual(
      buildSegments(['one\ntwo', 'three']),
    );
  });

  test('any mix of markup characters is read back', () => {
    const unit = fc.constantFrom(
      '<',
      '>',
      '</',
      'b',
      'i',
      '&',
      'lt;',
      '-->',
      '1',
      ':',
      'x y',
    );
    const texts = fc
      .sample(fc.string({ unit, minLength: 1 }), 300)
      .concat('end');
    expect(readBackTexts(texts)).toEqual(buildSegments(texts));
  });

  test('an emptied segment has no cue', () => {
    expect(
      renderSubtitles({ segments: buildSegments(['', 'kept']) }).match(/-->/g),
    ).toHaveLength(1);
  });

  test('a note without a transcript is refused', () => {
    expect(() => renderSubtitles({ segments: [] })).toThrow(
      'export.error.noTranscript',
    );
  });
});
