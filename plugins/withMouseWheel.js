const { withMainActivity } = require('expo/config-plugins');

const REPORT_WHEEL = `
  // Android calls this for a wheel that no view has used. React Native has no event for one.
  override fun onGenericMotionEvent(event: android.view.MotionEvent): Boolean {
    if (event.actionMasked != android.view.MotionEvent.ACTION_SCROLL) return super.onGenericMotionEvent(event)
    val density = resources.displayMetrics.density.toDouble()
    val wheel = com.facebook.react.bridge.Arguments.createMap()
    wheel.putDouble("notchesRight", event.getAxisValue(android.view.MotionEvent.AXIS_HSCROLL).toDouble())
    wheel.putDouble("notchesUp", event.getAxisValue(android.view.MotionEvent.AXIS_VSCROLL).toDouble())
    wheel.putDouble("x", event.x / density)
    wheel.putDouble("y", event.y / density)
    wheel.putBoolean("control", (event.metaState and android.view.KeyEvent.META_CTRL_ON) != 0)
    wheel.putDouble("time", event.eventTime.toDouble())
    reactHost?.currentReactContext?.emitDeviceEvent("mouseWheel", wheel)
    return true
  }
`;

/** Sends Android's mouse wheel to `useWheel`. */
module.exports = function withMouseWheel(config) {
  return withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(REPORT_WHEEL))
      mod.modResults.contents = contents.replace(/}\s*$/, `${REPORT_WHEEL}}\n`);
    return mod;
  });
};
