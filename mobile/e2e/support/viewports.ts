export const phoneViewport = { width: 390, height: 844 };
export const smallPhoneViewport = { width: 320, height: 568 };
