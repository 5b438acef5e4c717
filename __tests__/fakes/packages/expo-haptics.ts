export const selectionAsync = jest.fn(async () => {});
