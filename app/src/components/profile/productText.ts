/** All that About says. The maker of the tags puts its name and contact under `maker`. */
export const PRODUCT_TEXT = {
  name: 'Sensor Alert',
  product:
    'Sensor Alert watches the Wi-Fi tags on your doors and windows. It records every change, and tells you as loudly as you choose: with an alarm, with the normal sound, silently or not at all.',
  maker:
    'For a new tag, a battery or a repair, contact the maker named on the tag’s label or packaging. Have the tag’s ID at hand: it is on the tag’s page under Devices.',
};
