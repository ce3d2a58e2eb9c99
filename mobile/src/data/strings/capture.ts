export const capture = {
  title: 'New problem',
  method: 'How to add the problem',
  methods: { typed: 'Type/paste', camera: 'Camera', image: 'Photo library', drawn: 'Draw' },
  defaultTitles: { camera: 'Photo, {{day}}', image: 'Picture, {{day}}', drawn: 'Sketch, {{day}}' },
  start: 'Start solving',
  explanations: {
    camera: 'Photograph the problem. It goes on page 1, under your ink.',
    image: 'Choose a picture of the problem. It goes on page 1, under your ink.',
    drawn: 'Start on a blank page, and write or draw the problem yourself.',
  },
  choose: { camera: 'Take a photo', image: 'Choose a picture' },
  chooseAgain: { camera: 'Retake', image: 'Choose another' },
  picture: 'Picture of the problem',
  faults: {
    denied:
      'The camera is off for this app. To enable it, open Settings, find this app and allow Camera. You can still use the Photo library.',
    noCamera: 'The camera could not be opened, or gave no picture. You can still use the Photo library.',
    unreadable: 'That picture could not be read. Choose another, such as a JPEG or PNG.',
  },
  openSettings: 'Open Settings',
  crop: {
    title: 'Crop',
    hint: 'Drag the corners to frame the problem.',
    rotateLeft: 'Rotate left',
    rotateRight: 'Rotate right',
    confirm: 'Use picture',
    corners: {
      topLeft: 'Top left corner',
      topRight: 'Top right corner',
      bottomLeft: 'Bottom left corner',
      bottomRight: 'Bottom right corner',
    },
  },
} as const;
