export const models = {
  'models.error.wifi': 'Connect to Wi-Fi to download the model',
  'models.error.metered':
    'Paused because this Wi-Fi network may charge for data.',
  'models.error.connection':
    'The connection dropped. What was downloaded is kept.',
  'models.error.server':
    'The server refused the download (error {statusCode}). Try again later.',
  'models.error.response':
    'The network sent something other than the model. If this Wi-Fi has a sign-in page, sign in and try again.',
  'models.error.checksum':
    'The model file is damaged. Try again to download a fresh copy.',
  'models.welcome': 'Welcome to Sayleaf',
  'models.title': 'Models',
  'models.open': 'Open model setup',
  'models.pair.light': 'Light',
  'models.pair.light.hint': 'Faster, for any phone. {stt} and {llm}.',
  'models.pair.standard': 'Standard',
  'models.pair.standard.hint':
    'More accurate, for recent phones. {stt} and {llm}.',
  'models.progress': '{done} of {total}',
  'models.network.wifi': 'Wi-Fi',
  'models.network.cellular': 'Cellular',
  'models.network.none': 'Offline',
  'models.downloading.stt': 'Downloading the speech model…',
  'models.downloading.llm': 'Downloading the language model…',
  'models.verifying': 'Verifying the checksum…',
  'models.verified': 'Models verified. Sayleaf now works offline.',
  'models.download': 'Download',
  'models.pause': 'Pause',
  'models.resume': 'Resume',
  'models.later': 'Record now, download later',
  'models.metered.title': 'Download on this network?',
  'models.metered.message':
    'This Wi-Fi is a hotspot or has limited data, so the download may cost money.',
  'models.switch.title': 'Switch models?',
  'models.switch.message': 'The unfinished download is discarded.',
  'models.switch.confirm': 'Switch',
};
