/** All that About says. The maker of the tags puts its name and contact under `maker`. */
export const PRODUCT_TEXT = {
  name: 'Sensor Alert',
  product:
    'Sensor Alert watches the Wi-Fi tags on your doors and windows. It records every change, and tells you as loudly as you choose: with an alarm, with the normal sound, silently or not at all.',
  maker:
    'Your tags and the server that they report to come from their maker. For a new tag, a battery or a repair, see the tag’s label or packaging, and quote the tag’s ID.',
};
