import { drawLabel, drawReceipt } from '../../dev/sample/sampleImages';
import { renderJpeg } from './previewApp';

export const renderLabelPhoto = () =>
  renderJpeg(drawLabel('Norvik', 'Dishwasher', 'DW-450', 'SN88213'));

export const renderReceiptPhoto = () =>
  renderJpeg(
    drawReceipt({
      business: 'Harbor Appliance',
      phone: '555-0142',
      date: '01/18/2025',
      items: [
        ['NORVIK DW-450', 67800],
        ['TAX', 4746],
      ],
    }),
  );
