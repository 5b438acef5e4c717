import {startPreviewServer} from './previewServer';

const port = Number(process.env.PORT ?? 8081);

void startPreviewServer(port).then(() => {
  console.log(`Spolia is at http://localhost:${port}`);
});
