export const workspaceExport = {
  title: 'Export workspace',
  headline: 'Take a copy of everything',
  intro:
    'One zip file with the records of {{workspace}}, as sheets that open in Excel, LibreOffice or Google Sheets.',
  includeFiles: 'Include uploaded files',
  includeFilesHint: 'Study material and students’ work. This can be large, so use Wi-Fi.',
  privacy: 'The export has students’ phones, marks and fees. Keep it somewhere private.',
  download: 'Download zip',
  started: 'The download has started in your browser.',
  expired: 'This download link has expired. Start the export again from the app.',
  openAgain: 'Download again',
};
