/**
 * How expo-print lays out a page: A4, in points. iOS takes its margins from here, and Android from the page's CSS.
 * Without `textZoom`, Android would print in the size that the user has set for the screen.
 */
export const PAPER = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 42, left: 42 }, textZoom: 100 };
