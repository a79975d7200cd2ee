/** Clicks the visible control with `role` and exactly the accessible `name` (or a RegExp). */
function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

module.exports = { pressControl };
