import {sandboxFiles} from '../phoneState';

export default {computeSha256: sandboxFiles.computeHash};
