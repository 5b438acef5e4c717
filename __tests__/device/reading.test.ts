import {readingCapabilities} from '@/device/reading';

import {testContract} from '../contracts/contract';
import {recognizerContract} from '../contracts/reading';
import {sandboxFiles} from '../fakes/phoneState';
import {printedText} from '../fakes/printedText';
import {layOutPage} from '../support/pages';

testContract(recognizerContract, () => ({
  ...readingCapabilities,
  files: sandboxFiles,
  announcePage: rows => {
    printedText.lines = layOutPage(rows);
  },
}));
