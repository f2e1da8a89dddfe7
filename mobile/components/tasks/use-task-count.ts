export const useTaskCount = (): number => 0;
