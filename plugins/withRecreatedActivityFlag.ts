/** Tells `incoming-shares` that MainActivity's launch intent is not new. */

import {withMainActivity, type ConfigPlugin} from 'expo/config-plugins';

import {replaceText} from './replaceText';

const SUPER_CALL = 'super.onCreate(null)';
const FLAG_STATEMENT =
  'intent.putExtra("app.spolia.IS_RECREATED", savedInstanceState != null)';

const withRecreatedActivityFlag: ConfigPlugin = config =>
  withMainActivity(config, modConfig => {
    const activity = modConfig.modResults;
    if (!activity.contents.includes(FLAG_STATEMENT)) {
      activity.contents = replaceText(activity.path, activity.contents, {
        [SUPER_CALL]: `${FLAG_STATEMENT}\n    ${SUPER_CALL}`,
      });
    }
    return modConfig;
  });

export default withRecreatedActivityFlag;
