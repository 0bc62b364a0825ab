import {fireEvent, screen} from '@testing-library/react-native';

import type {AppServices} from '../../src/services/AppServices';
import {pressControl, relaunchApp, renderApp} from '../support/renderApp';
import {createTestEnvironment} from '../support/testServices';

async function openSignals(services: AppServices) {
  await renderApp(services);
  await pressControl('tab', 'Signals');
}

async function openFirstArticle(services: AppServices) {
  await openSignals(services);
  await pressControl('link', /^Gold extends gains/);
}

it('lists a headline with its publisher, age and tone', async () => {
  await openSignals(createTestEnvironment().services);

  expect(
    screen.getByRole('link', {
      name: /^Firmer dollar.*Macro Daily · 48 min, Bearish$/,
    }),
  ).toBeOnTheScreen();
});

it('shows initials for a logo that has not loaded', async () => {
  await openSignals(createTestEnvironment().services);

  expect(
    screen.getByText('AR', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

it('shows the probability and its 24-hour change', async () => {
  await openSignals(createTestEnvironment().services);

  expect(screen.getByText('62%')).toBeOnTheScreen();
  expect(screen.getByText('▲ 4 pts 24h')).toBeOnTheScreen();
});

it('shows no change where the feed gives none', async () => {
  const {services, stub} = createTestEnvironment();
  stub.market.odds = [{...stub.market.odds[0], change24h: null}];

  await openSignals(services);

  expect(screen.queryByText(/24h/)).toBeNull();
});

it('keeps the news when the odds fail', async () => {
  const {services, stub} = createTestEnvironment();
  stub.setSwitches({fault: 'error', match: '/odds'});

  await openSignals(services);

  expect(screen.getByText('Odds unavailable')).toBeOnTheScreen();
  expect(
    screen.getByRole('link', {name: /^Gold extends gains/}),
  ).toBeOnTheScreen();
});

it('shows cached news under the banner when offline', async () => {
  const {services, stub} = createTestEnvironment();
  await openSignals(services);
  stub.setSwitches({fault: 'offline'});

  await relaunchApp(services);
  await pressControl('tab', 'Signals');

  expect(screen.getByText(/^Offline · updated/)).toBeOnTheScreen();
  expect(
    screen.getByRole('link', {name: /^Gold extends gains/}),
  ).toBeOnTheScreen();
});

it('opens an article in the app', async () => {
  await openFirstArticle(createTestEnvironment().services);

  expect(screen.getByTestId('article-view')).toHaveProp(
    'url',
    'https://news.example/articles/0',
  );
});

it('hides the progress bar when the article has loaded', async () => {
  await openFirstArticle(createTestEnvironment().services);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  fireEvent(screen.getByTestId('article-view'), 'progress', 1);

  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('reloads a failed article on retry', async () => {
  await openFirstArticle(createTestEnvironment().services);
  fireEvent(screen.getByTestId('article-view'), 'error');

  await pressControl('button', 'Try again');

  expect(screen.getByTestId('article-view')).toBeOnTheScreen();
});

it('refuses an http article in a release build', async () => {
  const {services, stub} = createTestEnvironment();
  stub.market.news[0].url = 'http://news.example/articles/0';

  await openFirstArticle(services);

  expect(screen.getByText('This link is not secure')).toBeOnTheScreen();
});
