import {testContract} from '@/__tests__/contracts/contract';
import {recognizerContract} from '@/__tests__/contracts/ocr';
import {sandboxFiles} from '@/__tests__/fakes/phoneState';
import {printedText} from '@/__tests__/fakes/printedText';
import {ocrCapabilities} from '@/device/ocr';

testContract(recognizerContract, () => ({
  ...ocrCapabilities,
  files: sandboxFiles,
  announceLines: lines => {
    printedText.lines = lines;
  },
}));
