from shoalbook.cli import cli

cli()
