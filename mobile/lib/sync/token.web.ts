import type * as Phone from './token';

const KEY = 'token';

export const readToken: typeof Phone.readToken = async () => localStorage.getItem(KEY);

export const writeToken: typeof Phone.writeToken = async (token) =>
  token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY);
