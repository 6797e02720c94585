/** The `[n]` markers in a response or a saved answer. */

// Small models also write [1, 2], [^1], [Source 1] and full-width brackets.
const MARKER_SOURCE =
  '[ \\t]*[\\[【](?:\\^|(?:source|excerpt|note)s? ?)?\\d+(?: ?[,，、;–-] ?\\d+)*[\\]】]';
const MARKER_PATTERN = new RegExp(MARKER_SOURCE, 'gi');
const TRAILING_MARKER_PATTERN = new RegExp(
  `([.!?…؟।۔。！？]+["'”“’»」]*)((?:${MARKER_SOURCE})+)[.。]?`,
  'gi',
);

export function formatMarker(citationNumber: number): string {
  return `[${citationNumber}]`;
}

export function listMarkerNumbers(text: string): number[] {
  const markers = text.match(MARKER_PATTERN) ?? [];
  return (markers.join(' ').match(/\d+/g) ?? []).map(Number);
}

/** Returns the text to copy or read aloud. */
export function stripCitationMarkers(text: string): string {
  const stripped = text.replace(MARKER_PATTERN, '').trim();
  // Removing a nested marker can form another.
  return stripped === text ? text : stripCitationMarkers(stripped);
}

/** Rewrites "Text. [1]" as "Text [1].", so that splitting keeps them together. */
export function moveMarkersIntoSentences(text: string): string {
  return text.replace(TRAILING_MARKER_PATTERN, '$2$1');
}
