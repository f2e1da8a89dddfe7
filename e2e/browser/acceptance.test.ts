import { test } from 'vitest';
import { emergencyOffline } from './acceptance/emergency';
import { offlineTimber } from './acceptance/offline-timber';
import { sectionVolume, statusOrder, stemVolume } from './acceptance/timber';
import { approvedMonth, cameraDenied, flexitime, returnedMonth, secondTimer, startByQr } from './acceptance/time';
import { caliperReading } from './acceptance/caliper';

test('1. Start by QR: the timer runs on that project, and the entry stores the location', startByQr);
test("2. Second timer: A's entry ends at the start of B", secondTimer);
test('3. Offline timber: the outbox empties, and the stack and its photos appear on a second device', offlineTimber);
test('4. Section volume: 4 × 3 m, heights 1.0, 1.2 and 1.1, factor 0.7, is 9.24 m³', sectionVolume);
test('5. Stem volume: 5 m and 40 cm is 0.63 m³', stemVolume);
test('6. Caliper reading: a reading of 32 cm fills the diameter with 32', caliperReading);
test('7. Flexitime: 9 h on a Monday at 40 h a week is +1:00', flexitime);
test('8. Approved month: an entry is read-only, with a notice', approvedMonth);
test('9. Returned month: the worker sees the comment, and can edit and resubmit', returnedMonth);
test('10. Status order: from new, only measured is offered', statusOrder);
test('11. Emergency offline: the nearest rescue points with distances, and the numbers', emergencyOffline);
test('12. Camera denied: an explanation, with settings and a manual pick', cameraDenied);
