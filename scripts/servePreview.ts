import { startPreviewServer } from './previewServer';

startPreviewServer(Number(process.argv[2]));
