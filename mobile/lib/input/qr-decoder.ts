/** A phone's camera reads codes by itself. */
export const prepareQrDecoder = async (): Promise<void> => undefined;
