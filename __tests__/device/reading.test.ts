import {readingCapabilities} from '@/device/reading';

import {testContract} from '../contracts/contract';
import {recognizerContract} from '../contracts/reading';
import {sandboxFiles} from '../fakes/phoneState';
import {printedText} from '../fakes/printedText';

testContract(recognizerContract, () => ({
  ...readingCapabilities,
  files: sandboxFiles,
  announceLines: lines => {
    printedText.lines = lines;
  },
}));
