import {sandboxFiles} from '../phoneState';

export const shareAsync = jest.fn(async (uri, _options) => {
  if (!(await sandboxFiles.getInfo(uri))) {
    throw new Error("You don't have access to the provided file");
  }
});
