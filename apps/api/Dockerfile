# The build context is the repository root, because the server bundles packages/domain.
FROM node:24-slim AS build
WORKDIR /repository/apps/api
COPY packages/domain/package.json /repository/packages/domain/
COPY apps/api/package.json apps/api/package-lock.json ./
RUN npm ci
COPY tsconfig.base.json /repository/
COPY packages/domain/src /repository/packages/domain/src
COPY apps/api/tsconfig.json ./
COPY apps/api/scripts scripts
COPY apps/api/src src
RUN npm run build && npm prune --omit=dev

FROM node:24-slim
ENV NODE_ENV=production PORT=3000
WORKDIR /app
COPY --from=build /repository/apps/api/package.json ./
COPY --from=build /repository/apps/api/node_modules node_modules
COPY --from=build /repository/apps/api/dist dist
USER node
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch(`http://localhost:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "dist/main.js"]
