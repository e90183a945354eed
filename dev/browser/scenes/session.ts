import { scene } from '../driver/scene';

scene('guidance', async ({ app, simulator, captureScreen }) => {
  await app.signIn();
  await app.openTrip();
  await app.downloadTrip();
  await app.openDay(2);
  await app.openTab('Map');
  await app.startRoute();
  await simulator.travelDistance(3400);
  await captureScreen('session-next-turn');

  await app.pressButton('What’s ahead');
  await captureScreen('session-whats-ahead');
  await app.pressButton('What’s ahead');

  await simulator.travelToOffset(110);
  await captureScreen('session-off-route');
  await app.pressButton('taking a detour');
  await captureScreen('session-detour');
  await simulator.travelToOffset(0);

  await simulator.travelDistance(-300);
  await captureScreen('session-wrong-direction');

  await simulator.setPhone({ batteryPercent: 18 });
  await simulator.travelDistance(1500);
  await captureScreen('session-battery-low');
  await simulator.setPhone({ batteryPercent: 60 });

  await simulator.setTraveller({ hasGps: false });
  await simulator.skipSeconds(125);
  await captureScreen('session-searching-for-gps');
  await simulator.setTraveller({ hasGps: true });

  await app.pressButton('Pause');
  await captureScreen('session-paused');
  await app.pressButton('Resume');

  await app.pressButton('Finish');
  await captureScreen('session-finish-early');
  await app.pressButton('Keep going');

  await simulator.travelToEnd();
  await captureScreen('session-arrived');
});

scene('late start', async ({ app, simulator, captureScreen }) => {
  await app.signIn();
  await simulator.skipSeconds(29 * 3600);
  await app.openTrip();
  await app.openDay(3);
  await app.openTab('Map');
  await app.getButton('Start route').waitFor();
  await simulator.setTraveller({ offsetM: 400, targetOffsetM: 400 });
  await app.startRoute();
  await simulator.skipSeconds(30);
  await captureScreen('session-head-to-route');

  await simulator.travelToOffset(0);
  await simulator.travelDistance(1000);
  await app.waitForText('pick-up.');
  await captureScreen('session-late-for-pick-up');

  await simulator.skipSeconds(6 * 3600);
  await app.waitForText('after sunset');
  await captureScreen('session-after-sunset');

  await simulator.travelToEnd();
  await captureScreen('session-arrived-without-accommodation');
});
