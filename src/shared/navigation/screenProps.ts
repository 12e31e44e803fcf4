/** The props of the screen for a route. */
export interface ScreenProps<
  Route extends keyof ReactNavigation.RootParamList,
> {
  route: {params: ReactNavigation.RootParamList[Route]};
}
