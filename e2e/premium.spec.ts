import {expect, test} from './support/fixtures';

const TRIAL_BUTTON = 'Start 7-day free trial';

test('acceptance 8: a purchase unlocks What-If without a restart', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('What-If, premium');
  await expect(page.getByText('Troyline Premium')).toBeVisible();

  await app.pressButton(TRIAL_BUTTON);

  await expect(app.getControl('tab', 'What-If')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(app.getControl('textbox', /^If I had put/)).toBeVisible();
});

test('a purchase survives a relaunch', async ({app, page}) => {
  await app.launch();
  await app.openTab('Portfolio, premium');
  await app.pressButton(TRIAL_BUTTON);
  await expect(page.getByText('No holdings yet')).toBeVisible();

  await app.launch();
  await app.openTab('Portfolio');

  await expect(page.getByText('No holdings yet')).toBeVisible();
});

test('a cancelled purchase leaves the tabs locked', async ({app, page}) => {
  await app.launch({purchase: 'cancel'});
  await app.openTab('Calculator, premium');
  await app.pressButton(TRIAL_BUTTON);
  await expect(page.getByText(/^Purchase cancelled/)).toBeVisible();

  await app.pressButton('Close');

  await expect(page.getByRole('tab', {name: /, premium$/})).toHaveCount(3);
});

test('a purchase from a locked card unlocks every card', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pressButton(/^Unlock /);

  await app.pressButton(TRIAL_BUTTON);

  await expect(app.getControl('tab', 'Market')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(page.getByRole('button', {name: /^Unlock /})).toHaveCount(0);
});
