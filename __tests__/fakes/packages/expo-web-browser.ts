export const openBrowserAsync = jest.fn(async _url => ({type: 'opened'}));
