# From the project's root: docker build -f deploy/Dockerfile .
FROM node:24-bookworm-slim AS build
WORKDIR /mitaine
COPY package.json package-lock.json tsconfig.json tsconfig.base.json ./
COPY contract contract
COPY server server
RUN npm ci --workspace server --ignore-scripts \
  && npm run build \
  && npm ci --workspace server --ignore-scripts --omit dev

FROM node:24-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0
WORKDIR /mitaine
COPY --from=build /mitaine .
USER node
EXPOSE 3000
HEALTHCHECK --interval=10s --start-period=60s \
  CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then(answer => process.exit(answer.ok ? 0 : 1))"]
# Node itself, and not npm, so that SIGTERM reaches it.
CMD ["node", "--enable-source-maps", "server/dist/main.js"]
