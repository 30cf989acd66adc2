const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the entitlement that expo-notifications adds; reminders are local notifications.
 * List it before expo-notifications, because plugins modify a file in reverse order.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
